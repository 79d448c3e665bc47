import { useState } from 'react';
import { parseHexColor } from '../../domain/appearance/accentColor';

const SIX_DIGITS_PATTERN = /[0-9a-f]{6}/i;
const INVALID_HEX_MESSAGE = 'Enter a color like #1A2B3C or #ABC.';

interface HexColorDraft {
  text: string;
  /** The draft lapses when another control replaces this color. */
  baseColor: string;
  error?: string;
}

interface HexColorField {
  text: string;
  error: string | undefined;
  changeText(text: string): void;
  submitText(): void;
}

/** Six digits apply as they are typed. Three wait for a submit, since more may follow. */
export function useHexColorField(color: string, onPick: (color: string) => void): HexColorField {
  const [draft, setDraft] = useState<HexColorDraft | null>(null);
  if (draft !== null && draft.baseColor !== color) {
    setDraft(null);
  }

  function applyColor(parsedColor: string): void {
    setDraft(null);
    onPick(parsedColor);
  }

  function changeText(text: string): void {
    const parsedColor = parseHexColor(text);
    if (parsedColor !== null && SIX_DIGITS_PATTERN.test(text)) {
      applyColor(parsedColor);
    } else {
      setDraft({ text, baseColor: color });
    }
  }

  function submitText(): void {
    if (draft === null) {
      return;
    }
    const parsedColor = parseHexColor(draft.text);
    if (parsedColor === null) {
      setDraft({ ...draft, error: INVALID_HEX_MESSAGE });
    } else {
      applyColor(parsedColor);
    }
  }

  return { text: draft?.text ?? color, error: draft?.error, changeText, submitText };
}
