import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { signIn, useVerifyCodeMutation } from '../../data/session/auth';

/** `signInWithCode(code)` rejects with an ApiError. */
export function useCodeSignIn(email) {
  const dispatch = useDispatch();
  const [verifyCode, { data: verification }] = useVerifyCodeMutation();
  const [isLoading, setIsLoading] = useState(false);

  const signInWithCode = async code => {
    setIsLoading(true);
    try {
      // A code works once, so a retry after a failed profile request reuses its token.
      const { accessToken } = verification ?? (await verifyCode({ email, code }).unwrap());
      await dispatch(signIn(accessToken));
    } finally {
      setIsLoading(false);
    }
  };

  return { signInWithCode, isLoading };
}
