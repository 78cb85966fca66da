import { useLayoutEffect } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { useKeyboardGone } from '../../hooks/useKeyboardGone';
import { useOwnOverlay } from '../../providers/OverlayProvider';
import { hideToast } from '../../providers/toasts';
import { IconButton } from '../Buttons/IconButton';
import { Column } from '../Layout/Column';
import { Row } from '../Layout/Row';
import { ModalFrame } from './ModalFrame';
import { ModalTitle } from './ModalTitle';
import { SheetPanel } from './SheetPanel';

const TitleRow = styled(Row)`
  padding: 12px 16px 6px;
  background-color: ${({ theme }) => theme.colors.page};
`;

const Title = styled(ModalTitle)`
  flex: 1 1 140px;
  min-width: 0px;
`;

const Body = styled(Column)`
  padding: 0px 16px 16px;
`;

/**
 * `onLeave` decides in place of closing on Cancel, a tap outside or Android's
 * Back, and turns off swiping down.
 */
export const Sheet = ({ title, action, onLeave, endsInField, children }) => {
  const { close, leaving } = useOwnOverlay();
  const leave = () => leaving || (onLeave ?? close)();
  // The library hears only of a keyboard that rises after it has mounted.
  const ready = useKeyboardGone();
  // An earlier toast would cover the last row.
  useLayoutEffect(() => hideToast(), []);
  return (
    <ModalFrame onLeave={leave}>
      {ready && (
        <SheetPanel
          title={title}
          swipesAway={!onLeave}
          endsInField={endsInField}
        >
          <View>
            <TitleRow $wrap $gap={4} $justify="flex-end">
              <Title numberOfLines={3}>{title}</Title>
              <IconButton icon="close" label="Cancel" onPress={leave} />
              {action}
            </TitleRow>
          </View>
          <Body $gap={12}>{children}</Body>
        </SheetPanel>
      )}
    </ModalFrame>
  );
};
