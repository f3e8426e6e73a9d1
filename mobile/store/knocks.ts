import { createSlice } from '@reduxjs/toolkit';
import { accountReducer } from './accountReducer';

const slice = createSlice({ name: 'knocks', initialState: {}, reducers: {} });

export const knocksReducer = accountReducer(slice, { persist: [] });
