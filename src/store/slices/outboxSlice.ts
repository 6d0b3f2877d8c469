import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { KeyValueStorage } from '../../types/device.types';
import { persisted } from '../persisted';

const outboxSlice = createSlice({
  name: 'outbox',
  initialState: {},
  reducers: {},
});

export const outboxReducer = (storage: KeyValueStorage) =>
  persisted(outboxSlice, z.object({}), storage);
