import {
  lockOrganisation,
  saveOrganisation,
} from '../models/organisationModel.js';
import { queueLanguageChange } from './translationQueue.js';
import { runUnitOfWork } from './unitOfWork.js';

// Returns the changed organisation.
export function changeOrganisationSettings(context, { orgId }, changes) {
  return runUnitOfWork(context, async unitOfWork => {
    const organisation = await lockOrganisation(unitOfWork.database, orgId);
    const changedOrganisation = { ...organisation, ...changes };
    await saveOrganisation(unitOfWork.database, changedOrganisation);
    if (changedOrganisation.managerLanguage !== organisation.managerLanguage) {
      queueLanguageChange(unitOfWork, { orgId });
    }
    return changedOrganisation;
  });
}
