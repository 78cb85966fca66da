import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore as useSelected } from 'zustand';
import { Controls } from './Controls';

// Matches the media query in preview.css.
const WIDE = 800;
const GLYPHS = { phone: '\u{F0951}', close: '\u{F0156}' };

/** Beside the app, or behind a button when the window is narrow. */
export const Panel = (props) => {
  const [open, setOpen] = useState(false);
  const due = useSelected(props.world, ({ tray }) => tray.length);
  if (useWindowDimensions().width >= WIDE) return <Controls {...props} />;
  return (
    <>
      <button
        className="toggle"
        aria-label="Simulated phone"
        aria-expanded={open}
        onClick={() => setOpen(!open)}
      >
        <span>{open ? GLYPHS.close : GLYPHS.phone}</span>
        {due > 0 && !open && <b>{due}</b>}
      </button>
      {open && <Controls {...props} onTap={() => setOpen(false)} />}
    </>
  );
};
