import { useEffect, useState } from 'react';

export type EditorExit = ReturnType<typeof useEditorExit>;

/** Navigation away from the editor, which must wait until the unsaved-changes guard is off. */
export function useEditorExit() {
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);
  useEffect(() => exit?.navigate(), [exit]);
  return { isExiting: exit !== null, exitEditor: (navigate: () => void) => setExit({ navigate }) };
}
