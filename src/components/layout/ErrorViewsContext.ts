import {createContext, type RefObject} from 'react';
import type {View} from 'react-native';

/** The error messages of a ScreenScrollView. Null outside one, as in a footer. */
export const ErrorViewsContext = createContext<Set<RefObject<View | null>> | null>(null);
