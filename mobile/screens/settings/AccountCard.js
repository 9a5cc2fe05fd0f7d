import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import {useAccount} from '../../src/context/DeviceContext';
import {useTheme} from '../../src/theme';

const AccountCard = ({children}) => {
  const {user} = useAccount();
  const {isCramped} = useTheme();
  return (
    <Card>
      <ListRow
        leading={!isCramped && <Avatar name={user.displayName} />}
        title={user.displayName}
        titleVariant="heading"
        subtitle={user.role === 'therapist' ? user.email : user.clinic.name}
      />
      {children}
    </Card>
  );
};

export default AccountCard;
