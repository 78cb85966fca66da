import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';
import { IconButton } from '../Buttons/IconButton';
import { Column } from '../Layout/Column';
import { Row } from '../Layout/Row';
import { Text } from '../Texts/Text';

const ANIMATION = { duration: 200 };
const OPEN_INDEX = 0;

const TitleRow = styled(Row)`
  padding: 12px 16px 6px;
  background-color: ${({ theme }) => theme.colors.page};
`;

const Title = styled(Text)`
  flex-grow: 1;
`;

const Body = styled(Column)`
  padding: 0px 16px 16px;
`;

/**
 * `control` is from useSheet. `onLeave` decides in place of closing on Cancel, a
 * tap outside or Android's back, and turns off swiping down.
 */
export const Sheet = ({ control, title, action, onLeave, children }) => {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const leave = onLeave ?? control.cancel;

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      leave();
      return true;
    });
    return () => listener.remove();
  }, [leave]);

  const renderBackdrop = useCallback(
    (props) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={OPEN_INDEX}
        disappearsOnIndex={-1}
        opacity={0.6}
        accessible={false}
        pressBehavior={onLeave ? OPEN_INDEX : 'close'}
        onPress={onLeave}
      />
    ),
    [onLeave],
  );

  return (
    <BottomSheet
      ref={control.ref}
      onClose={control.onClosed}
      animationConfigs={ANIMATION}
      topInset={top}
      enablePanDownToClose={!onLeave}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundComponent={null}
      handleComponent={null}
      // Otherwise a screen reader treats the whole sheet as one slider.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={{
        overflow: 'hidden',
        borderTopLeftRadius: 16,
        borderTopRightRadius: 16,
        borderTopWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.page,
      }}
    >
      <BottomSheetScrollView
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={leave}
        keyboardShouldPersistTaps="always"
        stickyHeaderIndices={[0]}
        contentContainerStyle={{ paddingBottom: bottom }}
      >
        <View>
          <TitleRow $wrap $gap={4} $justify="flex-end">
            <Title $size="title" $bold role="heading">
              {title}
            </Title>
            <IconButton icon="close" label="Cancel" onPress={leave} />
            {action}
          </TitleRow>
        </View>
        <Body $gap={12}>{children}</Body>
      </BottomSheetScrollView>
    </BottomSheet>
  );
};
