import { createAction } from '@reduxjs/toolkit';

/** Dispatched when a user signs out or another signs in. Every per-user slice resets on it. */
export const userChanged = createAction('userChanged');
