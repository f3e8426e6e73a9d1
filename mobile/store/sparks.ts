import { createSlice } from '@reduxjs/toolkit';
import { accountReducer } from './accountReducer';

const slice = createSlice({ name: 'sparks', initialState: {}, reducers: {} });

export const sparksReducer = accountReducer(slice, { persist: [] });
