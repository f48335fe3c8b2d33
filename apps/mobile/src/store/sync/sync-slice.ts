import { createSlice } from '@reduxjs/toolkit';

export const syncSlice = createSlice({ name: 'sync', initialState: {}, reducers: {} });
