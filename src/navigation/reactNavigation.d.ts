import type { RootStackParamList } from './routes';

declare global {
  namespace ReactNavigation {
    // Types `useNavigation`, by declaration merging.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
