import { createSlice } from '@reduxjs/toolkit';
import { accountReducer } from './accountReducer';

const slice = createSlice({ name: 'live', initialState: {}, reducers: {} });

export const liveReducer = accountReducer(slice, { persist: [] });
