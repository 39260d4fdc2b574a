import { useDeferredValue, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Provider, useDispatch, useSelector, useStore } from 'react-redux';
import { createLearnerStore } from '../store/createLearnerStore';
import { settleActiveAttempts } from '../store/finishThunks';
import type { AppDispatch, AppStore, RootState } from '../store/storeTypes';
import { useContent } from './ContentProvider';
import { useServices } from './ServicesProvider';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** For a tab, which stays mounted behind the quiz: it updates after the screen in front has rendered. */
export function useDeferredSelector<Value>(selectValue: (state: RootState) => Value): Value {
  return useDeferredValue(useAppSelector(selectValue));
}

type Props = {
  /** Shown while the learner's data loads. */
  fallback: ReactElement;
  children: ReactNode;
};

export function StoreProvider({ fallback, children }: Props): ReactElement {
  const services = useServices();
  const content = useContent();
  const [store, setStore] = useState<AppStore>();

  useEffect(() => {
    void createLearnerStore({ services, content }).then(loadedStore => {
      loadedStore.dispatch(settleActiveAttempts());
      setStore(loadedStore);
    });
  }, [services, content]);

  return store ? <Provider store={store}>{children}</Provider> : fallback;
}
