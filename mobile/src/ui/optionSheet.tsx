import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

export interface Option<Value extends string> {
  value: Value;
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
}

interface OptionList<Value extends string> {
  title: string;
  options: Option<Value>[];
  selectedValue?: string;
}

interface OptionRequest extends OptionList<string> {
  onClose: (chosenValue: string | null) => void;
}

const RequestContext = createContext<OptionRequest | null>(null);
const SetRequestContext = createContext<(request: OptionRequest) => void>(() => {
  throw new Error('useChooseOption requires an OptionSheetProvider');
});

export function OptionSheetProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<OptionRequest | null>(null);
  return (
    <SetRequestContext value={setRequest}>
      <RequestContext value={request}>{children}</RequestContext>
    </SetRequestContext>
  );
}

export function useOptionRequest(): OptionRequest | null {
  return useContext(RequestContext);
}

/** Opens the platform's sheet with a list of choices or actions. Resolves once it has closed; null when dismissed. */
export function useChooseOption(): <Value extends string>(list: OptionList<Value>) => Promise<Value | null> {
  const setRequest = useContext(SetRequestContext);

  return (list) =>
    new Promise((resolve) => {
      setRequest({
        ...list,
        onClose: (chosenValue) => resolve(list.options.find((option) => option.value === chosenValue)?.value ?? null),
      });
      Keyboard.dismiss();
      router.push('/options');
    });
}
