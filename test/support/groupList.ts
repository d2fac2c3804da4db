import { fireEvent, screen } from '@testing-library/react-native';
import { addSampleGroup } from '../../dev/sampleData/addSampleGroup';
import { launchWithData } from './renderFivebar';

/** Launches the app on the Groups list. The last of sampleGroups is the most recently updated. */
export function launchOnGroupList(...sampleGroups) {
  return launchWithData((store) => {
    for (const sampleGroup of sampleGroups) addSampleGroup(store, sampleGroup);
    delete store.services.keyValueStorage.items.lastOpenedGroupId;
  });
}

export function getGroupRow(groupName) {
  return screen.getByRole('button', { name: new RegExp(`^${groupName}, `) });
}

/** Runs a row's swipe action through its accessibility action. */
export function runGroupRowAction(groupName, actionName) {
  fireEvent(getGroupRow(groupName), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}
