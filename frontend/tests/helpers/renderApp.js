import App from '../../App';
import { renderWithRuntime } from './renderScreen';

export function renderApp(runtimeOptions) {
  return renderWithRuntime((runtime) => <App runtime={runtime} />, runtimeOptions);
}
