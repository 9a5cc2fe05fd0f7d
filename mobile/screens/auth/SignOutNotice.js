import Banner from '../../components/Banner';
import {useAccount} from '../../src/context/DeviceContext';
import {useFormat} from '../../src/locales/useFormat';

/** Says why the server ended the last sign-in, if it did. */
const SignOutNotice = () => {
  const {signOutCode} = useAccount();
  const {formatError} = useFormat();
  return (
    signOutCode && (
      <Banner
        icon="information-circle"
        message={formatError({code: signOutCode})}
      />
    )
  );
};

export default SignOutNotice;
