export { useCurrentUserQuery, type User, type UserChanges, useUpdateUserMutation } from './queries';
export { PERSONAL_KEY } from './queryKeys';
export { SessionProvider, useIsSignedIn, useSession } from './SessionProvider';
export { SignInPrompt } from './SignInPrompt';
export { useSignInGate } from './useSignInGate';
