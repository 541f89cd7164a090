// Stand-ins for what the phones' cloud adapters call. Nothing here opens a connection.
import { fakeICloud } from '../../sync/support/fakeCloudKit';
import { createLink } from '../../sync/support/link';

export const iCloud = fakeICloud(null);

export const modules = {
  JournalCloudKit: iCloud.connect(createLink()).native,
  DriveToken: {
    authorize: jest.fn(async () => ({ token: null })),
    clearToken: jest.fn(async () => {}),
  },
};

export const fetch = jest.fn(async () => Promise.reject(new TypeError('Network request failed')));

export const network = {
  NetworkStateType: { CELLULAR: 'CELLULAR' },
  getNetworkStateAsync: async () => ({ type: 'WIFI' }),
  addNetworkStateListener: () => ({ remove() {} }),
};
