import { createSlice } from '@reduxjs/toolkit';

export const remindersSlice = createSlice({ name: 'reminders', initialState: {}, reducers: {} });
