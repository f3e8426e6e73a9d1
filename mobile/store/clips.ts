import { createSlice } from '@reduxjs/toolkit';
import { accountReducer } from './accountReducer';

const slice = createSlice({ name: 'clips', initialState: {}, reducers: {} });

export const clipsReducer = accountReducer(slice, { persist: [] });
