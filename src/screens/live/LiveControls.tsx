import { faListUl } from '@fortawesome/free-solid-svg-icons/faListUl';
import { faPaintbrush } from '@fortawesome/free-solid-svg-icons/faPaintbrush';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { AppText } from '../../components/AppText';
import { GradientFill } from '../../components/GradientFill';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { colours, sizes } from '../../config/theme';
import { useLargeText } from '../../hooks/useLargeText';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { startPainting } from '../../store/liveThunks';
import { openSheet } from '../../store/slices/liveSlice';
import { AutoCorrectButton } from './AutoCorrectButton';
import { LayerChips } from './LayerChips';
import { PreviewBanner } from './PreviewBanner';
import { hasUsableFace, type LiveStatus } from './useFaceTracking';
import { useFreezeControl, type ToolProps } from './useFreezeControl';

interface LiveControlsProps extends Pick<ViewProps, 'onLayout'> {
  status: LiveStatus;
}

const SCRIM_STOPS = [
  { offset: 0, colour: colours.screen, opacity: 0 },
  { offset: 0.36, colour: colours.screen, opacity: 0.86 },
  { offset: 0.7, colour: colours.screen },
];

function ToolButton({ label, icon, disabled, onPress }: ToolProps): ReactElement {
  return (
    <Touchable disabled={disabled} onPress={() => onPress()} style={styles.tool}>
      <Icon icon={icon} size={22} />
      <AppText variant="captionStrong">{label}</AppText>
    </Touchable>
  );
}

/** The toggles and buttons above the tab bar, shown while no sheet is open. */
export function LiveControls({ status, onLayout }: LiveControlsProps): ReactElement {
  const dispatch = useStoreDispatch();
  const previewEffect = useStoreSelector(state => state.live.previewEffect);
  const freezeControl = useFreezeControl(status);
  const isLargeText = useLargeText();
  return (
    <View style={[styles.controls, { paddingBottom: useTabBarInset() + 12 }]} onLayout={onLayout}>
      <GradientFill direction="down" stops={SCRIM_STOPS} />
      <View style={styles.column}>
        {previewEffect ? <PreviewBanner effect={previewEffect} /> : <LayerChips />}
        {isLargeText && <AutoCorrectButton status={status} />}
        <View style={styles.actions}>
          <ToolButton {...freezeControl} />
          {!isLargeText && <AutoCorrectButton status={status} />}
          <ToolButton
            label="Paint"
            icon={faPaintbrush}
            disabled={!hasUsableFace(status)}
            onPress={() => dispatch(startPainting())}
          />
          <ToolButton label="Panel" icon={faListUl} onPress={() => dispatch(openSheet('panel'))} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingTop: 8,
    paddingHorizontal: sizes.screenMargin,
  },
  column: { width: '100%', maxWidth: 440, gap: 12 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  tool: {
    flexGrow: 0.4,
    minWidth: 48,
    minHeight: sizes.largeButton,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
});
