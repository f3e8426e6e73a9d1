import { createSlice } from '@reduxjs/toolkit';
import { accountReducer } from './accountReducer';

const slice = createSlice({ name: 'lounge', initialState: {}, reducers: {} });

export const loungeReducer = accountReducer(slice, { persist: [] });
