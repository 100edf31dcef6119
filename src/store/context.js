import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const AppContext = createContext(null);
export const WorkspaceContext = createContext(null);

export const useServices = () => use(AppContext).services;
export const useSession = () => use(AppContext).session;
export const useSessionState = (selector) => useStore(useSession(), selector);
export const useOnline = () => useSessionState((state) => state.online);

export const useWorkspace = () => use(WorkspaceContext);
export const useRecords = (selector) => useStore(useWorkspace().records, selector);
