import { createSlice } from '@reduxjs/toolkit';
import { accountReducer } from './accountReducer';

const slice = createSlice({ name: 'teams', initialState: {}, reducers: {} });

export const teamsReducer = accountReducer(slice, { persist: [] });
