import {createSlice, isAnyOf} from '@reduxjs/toolkit';

const signedOutState = {token: null, employeeId: null, expired: false};

export const sessionSlice = createSlice({
  name: 'session',
  initialState: signedOutState,
  reducers: {
    signedIn: (_, {payload: {token, employeeId}}) => ({
      token,
      employeeId,
      expired: false,
    }),
    sessionExpired: () => ({...signedOutState, expired: true}),
    signedOut: () => signedOutState,
  },
});

export const {signedIn, sessionExpired, signedOut} = sessionSlice.actions;
export const changesSession = isAnyOf(signedIn, sessionExpired, signedOut);
