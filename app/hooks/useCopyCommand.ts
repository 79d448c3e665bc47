import { useRuntime } from '../runtime/runtimeContext';

export function useCopyCommand(command: string): () => Promise<void> {
  const { services, stores } = useRuntime();

  return async function copyCommand(): Promise<void> {
    try {
      await services.clipboard.copyText(command);
      stores.snackbar.showMessage({ text: 'Command copied' });
    } catch {
      stores.snackbar.showMessage({ text: 'The command could not be copied.' });
    }
  };
}
