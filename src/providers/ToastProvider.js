import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import Toast from '../components/modals/Toast';

const SHOWN_MS = 4000;
const ToastContext = createContext(null);

/** Gives `confirm(message)`. A toast only confirms; refusals show inline. */
export const useToast = () => useContext(ToastContext);

export default function ToastProvider({children}) {
  const [toast, setToast] = useState(null);
  const show = useCallback(message => setToast({message}), []);
  useEffect(() => {
    const timer = toast && setTimeout(() => setToast(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <ToastContext value={show}>
      {children}
      {toast && <Toast message={toast.message} />}
    </ToastContext>
  );
}
