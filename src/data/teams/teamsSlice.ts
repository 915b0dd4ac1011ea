import { createSlice } from '@reduxjs/toolkit';

export const teamsSlice = createSlice({ name: 'teams', initialState: {}, reducers: {} });
