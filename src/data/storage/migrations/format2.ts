import type { Migration } from './migration';

const ROLES_BY_SCREEN: Record<string, string> = {
  '"Board"': '"singleDevice"',
  '"Controller"': '"controller"',
  '"Pair"': '"controller"',
  '"Display"': '"display"',
};

export const FORMAT_2_MIGRATION: Migration = {
  toFormat: 2,
  upgradeStore(store) {
    const screen = store.getString('app/screen');
    if (screen !== undefined) {
      store.write('app/role', ROLES_BY_SCREEN[screen]);
      store.write('app/screen', undefined);
    }
  },
};
