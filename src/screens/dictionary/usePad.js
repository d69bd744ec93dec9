import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

/** The drawing pad stands in for the keyboard: one puts the other away, and Android's Back closes either. */
export function usePad() {
  const [isOpen, setOpen] = useState(false);
  useFocusEffect(
    useCallback(() => {
      if (!isOpen || Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        setOpen(false);
        return true;
      });
      return () => listener.remove();
    }, [isOpen]),
  );
  function open() {
    Keyboard.dismiss();
    setOpen(true);
  }
  return { isOpen, open, close: () => setOpen(false) };
}
