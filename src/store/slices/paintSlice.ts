import { createSlice } from '@reduxjs/toolkit';

const paintSlice = createSlice({
  name: 'paint',
  initialState: { selectedVertexIds: [] as number[] },
  reducers: {},
  selectors: { selectPaintSelection: state => state.selectedVertexIds },
});

export const paintReducer = paintSlice.reducer;
export const { selectPaintSelection } = paintSlice.selectors;
