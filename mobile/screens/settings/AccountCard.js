import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import {useAccount} from '../../src/context/DeviceContext';

const AccountCard = () => {
  const {user} = useAccount();
  return (
    <Card>
      <ListRow
        leading={<Avatar name={user.displayName} />}
        title={user.displayName}
        titleVariant="heading"
        subtitle={user.role === 'therapist' ? user.email : user.clinic.name}
      />
    </Card>
  );
};

export default AccountCard;
