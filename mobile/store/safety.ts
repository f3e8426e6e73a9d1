import { createSlice } from '@reduxjs/toolkit';
import { accountReducer } from './accountReducer';

const slice = createSlice({ name: 'safety', initialState: {}, reducers: {} });

export const safetyReducer = accountReducer(slice, { persist: [] });
