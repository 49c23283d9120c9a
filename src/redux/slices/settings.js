import {createSlice} from '@reduxjs/toolkit';

export const settingsSlice = createSlice({
  name: 'settings',
  // Null follows the phone.
  initialState: {language: null, theme: null},
  reducers: {settingChanged: (state, {payload}) => ({...state, ...payload})},
});

export const {settingChanged} = settingsSlice.actions;
