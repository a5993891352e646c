import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { LINK_BASE } from '@/device/page';
import type { StackParams } from '@/types/navigation';
import { pathsOf, stackScreens, tabScreens } from './screens';

type Route = NonNullable<ReturnType<typeof getStateFromPath>>['routes'][number];

const isStacked = (name: string): name is keyof typeof stackScreens => name in stackScreens;

/** The screens that lead to this one, from its tab on. Each gets the params that its own address names. */
function wayTo(name: string, params: object = {}): Route[] {
  if (!isStacked(name)) return [{ name: 'Tabs', state: { routes: [{ name }] } }];
  const { path, parent } = stackScreens[name];
  const own = Object.entries(params).filter(([param]) => path.split('/').includes(`:${param}`));
  return [...wayTo(parent, params), { name, params: Object.fromEntries(own) }];
}

export const linking: LinkingOptions<StackParams> = {
  prefixes: [],
  config: {
    path: LINK_BASE,
    screens: {
      SignIn: 'sign-in',
      Join: 'join',
      ProfileSetup: 'profile',
      Tabs: { screens: pathsOf(tabScreens) },
      ...pathsOf(stackScreens),
      Badges: {
        path: stackScreens.Badges.path,
        parse: { ids: (ids: string) => ids.split(',') },
        stringify: { ids: String },
      },
    },
  },
  // A screen that is opened by its address gets its parents beneath it, for the back arrow.
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const [opened] = state?.routes ?? [];
    if (!opened || !isStacked(opened.name)) return state;
    return { routes: [...wayTo(stackScreens[opened.name].parent, opened.params), opened] };
  },
};
