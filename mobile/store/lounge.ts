import { accountReducer } from './accountReducer';
import { loungeSlice } from './loungeState';
import './loungeFeed';
import './loungeShelf';

export const loungeReducer = accountReducer(loungeSlice, {
  persist: ['ahead', 'muted'],
});
