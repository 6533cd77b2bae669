import { foundOrganisation, planInput, report, startCompany, todoFor } from '../support/company.ts';

/**
 * North's records, all shared with North alone, and five callers. `member` is Mara, who is in
 * North but owns nothing; `otherLeader` leads Support; `stranger` owns another organisation.
 */
export async function setScene() {
  const company = await startCompany();
  const { ivo, lead, north, activePlan, progress, organisation } = company;
  const sharing = { visibility: 'partial', visibleDeptIds: [north.id] };
  const plan = await activePlan(undefined, sharing);
  const approvedReport = await progress(plan, 1);
  const todo = await todoFor(lead, (await report(ivo, plan, 2)).id);
  const handover = await ivo.post(`/plans/${plan.id}/handover`, { toUserId: lead.id });
  const draft = await lead.post('/plans', planInput(ivo.id));
  const scoredPlan = await activePlan(undefined, sharing);
  await ivo.post(`/plans/${scoredPlan.id}/close`);
  await lead.post(`/plans/${scoredPlan.id}/score`, { value: 80, comment: '', status: 'sent' });

  const applicant = await company.signIn('applicant@acme.example');
  await applicant.post('/orgs/join', { inviteCode: organisation.inviteCode });
  const { owner: stranger } = await foundOrganisation(company, 'Globex');
  const callers = {
    noToken: company.anonymous,
    applicant,
    member: company.mara,
    otherLeader: company.otherLead,
    stranger,
  };
  return { ...company, plan, approvedReport, todo, handover, draft, scoredPlan, callers };
}
