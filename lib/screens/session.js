import {createContext, use, useEffect} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import {useServices} from '../services/context';

export const SessionContext = createContext(null);
export const EditorContext = createContext(null);

export const useSession = () => use(SessionContext);

export const useEditor = () => use(EditorContext);

export const useEditorState = (select) =>
  useStore(useEditor().store, useShallow(select));

export const useSettings = () => useStore(useSession().settings);

// One setting, as the props of the control that changes it.
export function useSetting(name) {
  const {settings} = useSession();
  return {
    value: useStore(settings, (record) => record[name]),
    onChange: (value) => settings.setState({[name]: value}),
  };
}

// Keys are named as in a keyboard event; Android's Back is GoBack.
export function useKeys(actions) {
  const {keys} = useServices();
  useEffect(() => keys.bind(actions), [keys, actions]);
}
