import { addSampleGroup } from '../../dev/sampleData/addSampleGroup';
import { getButton } from './controls';
import { launchWithData } from './renderFivebar';

/** Launches the app on the Groups list. The last of sampleGroups is the most recently updated. */
export function launchOnGroupList(...sampleGroups) {
  return launchWithData((store) => {
    for (const sampleGroup of sampleGroups) addSampleGroup(store, sampleGroup);
    delete store.services.keyValueStorage.items.lastOpenedGroupId;
  });
}

export function getGroupRow(groupName) {
  return getButton(groupName);
}
