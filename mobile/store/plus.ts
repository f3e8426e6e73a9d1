import { createSlice } from '@reduxjs/toolkit';
import { accountReducer } from './accountReducer';

const slice = createSlice({ name: 'plus', initialState: {}, reducers: {} });

export const plusReducer = accountReducer(slice, { persist: [] });
