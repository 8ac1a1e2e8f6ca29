import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { waitForPaint } from '../../hooks/waitForPaint';
import { OverlayContext, type Overlays } from '../../store/OverlayContext';
import ProgressOverlay, { type Progress } from './ProgressOverlay';
import SheetContainer from './SheetContainer';
import Toast from './Toast';

type Props = { children: ReactNode };

type OpenSheet = { id: number; content: ReactNode; dismiss: () => void; isClosing: boolean };

/**
 * Draws sheets, toasts and progress above the navigator. They are views, not native modals, so
 * they can follow one another, a picker or a share sheet without waiting for a dismissal.
 */
export default function OverlayHost({ children }: Props) {
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [toast, setToast] = useState<{ id: number; message: string } | null>(null);
  const [progress, setProgress] = useState<Progress | null>(null);

  const overlays = useMemo((): Overlays => {
    const latest = { id: 0, dismissSheet: (): void => undefined };
    return {
      showSheet: render =>
        new Promise(resolve => {
          const id = ++latest.id;
          const close: Parameters<typeof render>[0] = value => {
            Keyboard.dismiss();
            setSheet(current => (current?.id === id ? { ...current, isClosing: true } : current));
            resolve(value);
          };
          Keyboard.dismiss();
          setToast(null);
          latest.dismissSheet();
          latest.dismissSheet = () => resolve(undefined);
          setSheet({ id, content: render(close), dismiss: () => close(), isClosing: false });
        }),
      showToast: message => setToast({ id: ++latest.id, message }),
      runWithProgress: async (label, task) => {
        setProgress({ label, fraction: null });
        try {
          await waitForPaint();
          return await task(fraction => setProgress({ label, fraction }));
        } finally {
          setProgress(null);
        }
      },
    };
  }, []);

  return (
    <OverlayContext value={overlays}>
      {/* A flattened view would be created when it is hidden, which reparents the navigator. */}
      <View
        collapsable={false}
        aria-hidden={progress !== null || (sheet !== null && !sheet.isClosing)}
        style={styles.content}
      >
        {children}
      </View>
      {sheet && (
        <SheetContainer
          key={sheet.id}
          isClosing={sheet.isClosing}
          onDismiss={sheet.dismiss}
          onClosed={() => setSheet(current => (current === sheet ? null : current))}
        >
          {sheet.content}
        </SheetContainer>
      )}
      {progress && <ProgressOverlay {...progress} />}
      {toast && <Toast key={toast.id} message={toast.message} onHidden={() => setToast(null)} />}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
