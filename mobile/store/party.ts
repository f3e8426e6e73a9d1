import { createSlice } from '@reduxjs/toolkit';
import { accountReducer } from './accountReducer';

const slice = createSlice({ name: 'party', initialState: {}, reducers: {} });

export const partyReducer = accountReducer(slice, { persist: [] });
