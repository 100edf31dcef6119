import { Failure } from '../components/ErrorBoundary.jsx';
import { SignInScreen } from '../screens/Auth/SignInScreen.jsx';
import { WorkspaceContext, useSession, useSessionState } from '../store/context.js';
import { SignedInNavigator } from './SignedInNavigator.jsx';
import { useLanguage } from './useLanguage.js';

function SignedOut() {
  useLanguage();
  const { retry } = useSession();
  const failure = useSessionState((state) => state.status === 'failed' && state.failure);
  return failure ? <Failure error={failure} onRetry={retry} /> : <SignInScreen />;
}

export function RootNavigator() {
  const workspace = useSessionState((state) => state.workspace);
  if (!workspace) return <SignedOut />;
  return (
    <WorkspaceContext value={workspace}>
      <SignedInNavigator key={workspace.user.uid} />
    </WorkspaceContext>
  );
}
