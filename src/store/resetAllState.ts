import { createAction } from '@reduxjs/toolkit';

/** Dispatched by "Delete all data". Every slice that holds user data returns to its initial state. */
export const resetAllState = createAction('app/resetAllState');
