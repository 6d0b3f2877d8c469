import { createSlice } from '@reduxjs/toolkit';
import type { DriveView } from '../../../domain/drive/drive.types';

const view: DriveView = {
  motion: null,
  next: null,
  warnings: [],
  section: null,
};

export const driveSlice = createSlice({
  name: 'drive',
  initialState: { view, isMocked: false },
  reducers: {},
});
