import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useRef, type PropsWithChildren} from 'react';
import {View, type ViewProps} from 'react-native';
import type {GuideTargetId} from '../../../domain/guide/guideSteps';
import {ScrollViewContext, SheetIdContext, useGuideRegistry} from '../../contexts/GuideContext';

interface Props extends PropsWithChildren, Pick<ViewProps, 'style'> {
  /** Without an id, this is a plain View. */
  id: GuideTargetId | false | undefined;
}

/** Marks `children` as a control that the guide can point at. */
export function GuideTarget({id, ...props}: Props) {
  const {targets} = useGuideRegistry();
  const navigation = useContext(NavigationContext);
  const sheetId = useContext(SheetIdContext);
  const getScrollView = useContext(ScrollViewContext);
  const view = useRef<View>(null);

  useEffect(() => {
    if (id) {
      // A sheet renders outside the navigator.
      const isScreenFocused = () => navigation?.isFocused() ?? true;
      const target = {id, view, sheetId, isScreenFocused, getScrollView};
      targets.add(target);
      return () => {
        targets.delete(target);
      };
    }
  }, [id, targets, navigation, sheetId, getScrollView]);

  return <View {...props} ref={view} collapsable={false} />;
}
