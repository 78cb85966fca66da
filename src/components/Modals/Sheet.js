import { useLayoutEffect } from 'react';
import styled from 'styled-components/native';
import { PINNED_TEXT_SCALE } from '../../config/theme';
import { useKeyboardGone } from '../../hooks/useKeyboardGone';
import { useOwnOverlay } from '../../providers/OverlayProvider';
import { hideGoodNews } from '../../providers/toasts';
import { IconButton } from '../Buttons/IconButton';
import { Column } from '../Layout/Column';
import { Row } from '../Layout/Row';
import { BusyMark } from '../Notices/BusyMark';
import { ModalFrame } from './ModalFrame';
import { ModalTitle } from './ModalTitle';
import { SheetPanel } from './SheetPanel';

const TitleRow = styled(Row)`
  padding: 8px 16px 4px;
`;

const Title = styled(ModalTitle)`
  flex: 1 1 140px;
  min-width: 0px;
`;

const Body = styled(Column)`
  padding: 0px 16px 16px;
  opacity: ${({ $dimmed }) => ($dimmed ? 0.4 : 1)};
`;

/**
 * `onLeave` decides in place of closing on Cancel, a tap outside or Android's
 * Back, and turns off swiping down. Its body is inert while it is `saving`. Once
 * it is `busy` it says so, and dims a Cancel that is `locked`.
 */
export const Sheet = ({
  title,
  action,
  onLeave,
  saving,
  busy,
  locked,
  endsInField,
  children,
}) => {
  const { close, leaving } = useOwnOverlay();
  const leave = () => leaving || (onLeave ?? close)();
  // The library hears only of a keyboard that rises after it has mounted.
  const ready = useKeyboardGone();
  // An earlier toast could lie over it.
  useLayoutEffect(() => hideGoodNews(), []);
  return (
    <ModalFrame onLeave={leave}>
      {ready && (
        <SheetPanel
          title={title}
          scrolls={!saving}
          swipesAway={!onLeave}
          endsInField={endsInField}
          header={
            <TitleRow $wrap $gap={4} $justify="flex-end">
              <Title
                numberOfLines={3}
                maxFontSizeMultiplier={PINNED_TEXT_SCALE}
              >
                {title}
              </Title>
              <IconButton
                icon="close"
                label="Cancel"
                size={44}
                disabled={busy && locked}
                onPress={leave}
              />
              {action}
            </TitleRow>
          }
        >
          <Body
            collapsable={false}
            $gap={10}
            $dimmed={busy}
            inert={saving}
            pointerEvents={saving ? 'none' : 'auto'}
          >
            {children}
          </Body>
          <BusyMark text={busy && 'Saving…'} />
        </SheetPanel>
      )}
    </ModalFrame>
  );
};
