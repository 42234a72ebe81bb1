import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DiscoveredDisplay } from '@domain/ports/linkTransport';
import type { NetworkState } from '@domain/ports/network';
import { appActivated } from '@state/app/appActions';

export interface LocalNetworkState {
  /** Null until the first report. */
  connectivity: NetworkState | null;
  isAccessDenied: boolean;
  displays: DiscoveredDisplay[];
  /** Rises when listeners and scans may have died without an event, so that they restart. */
  generation: number;
}

const initialState: LocalNetworkState = {
  connectivity: null,
  isAccessDenied: false,
  displays: [],
  generation: 0,
};

const networkSlice = createSlice({
  name: 'network',
  initialState,
  reducers: {
    connectivityReported(state, { payload }: PayloadAction<NetworkState>) {
      const previous = state.connectivity ?? payload;
      const hasChanged =
        previous.hasLocalNetwork !== payload.hasLocalNetwork ||
        previous.ipAddress !== payload.ipAddress;
      state.generation += hasChanged ? 1 : 0;
      state.connectivity = payload;
    },
    accessChecked(state, { payload }: PayloadAction<{ isDenied: boolean }>) {
      state.generation += state.isAccessDenied && !payload.isDenied ? 1 : 0;
      state.isAccessDenied = payload.isDenied;
    },
    displaysDiscovered(state, action: PayloadAction<DiscoveredDisplay[]>) {
      state.displays = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(appActivated, (state, { payload }) => {
      state.generation += payload.wasInBackground ? 1 : 0;
    }),
  selectors: {
    selectIpAddress: state => state.connectivity?.ipAddress ?? null,
    selectIsWifiMissing: state => state.connectivity?.hasLocalNetwork === false,
    selectIsAccessDenied: state => state.isAccessDenied,
    selectDiscoveredDisplays: state => state.displays,
    selectNetworkGeneration: state => state.generation,
  },
});

export const networkReducer = networkSlice.reducer;
export const { connectivityReported, accessChecked, displaysDiscovered } = networkSlice.actions;
export const {
  selectIpAddress,
  selectIsWifiMissing,
  selectIsAccessDenied,
  selectDiscoveredDisplays,
  selectNetworkGeneration,
} = networkSlice.selectors;
