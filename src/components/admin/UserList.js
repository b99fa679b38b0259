import { useState } from 'react';
import { useCurrentUser } from '../../hooks/useSession';
import PagedList from '../common/PagedList';
import UserCard from './UserCard';
import UserSheets from './UserSheets';

// A PagedList of users, in which an admin opens a user's menu with a tap.
// `unit` is set when they are the residents of one unit.
const UserList = ({ query, unit, ...listProps }) => {
  const { isAdmin } = useCurrentUser();
  const [selectedUserId, setSelectedUserId] = useState(null);
  const [sheet, setSheet] = useState(null);
  const selectedUser = query.items.find(user => user.id === selectedUserId);

  const openMenu = user => {
    setSelectedUserId(user.id);
    setSheet('menu');
  };

  const renderUser = ({ item: user }) => (
    <UserCard
      user={user}
      unit={unit}
      onPress={isAdmin ? () => openMenu(user) : undefined}
    />
  );

  return (
    <>
      <PagedList query={query} renderItem={renderUser} {...listProps} />
      {selectedUser && (
        <UserSheets
          user={selectedUser}
          unit={unit}
          sheet={sheet}
          onSheetChange={setSheet}
        />
      )}
    </>
  );
};

export default UserList;
