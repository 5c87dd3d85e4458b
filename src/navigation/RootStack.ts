import {createStackNavigator} from '@react-navigation/stack';
import type {RootParams} from './types';

export const RootStack = createStackNavigator<RootParams>();
