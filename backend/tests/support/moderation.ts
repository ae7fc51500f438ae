import { aChat, aMember, itemsOf } from './builders';
import { aPost, report } from './posts';

/** Adds a moderator to a scene in which Bilal reports something of Asha's. */
export async function withReport(scene, type, target, reason?) {
  const filed = await report(scene.bilal, type, target, reason);
  const moderator = await aMember({ role: 'moderator' });

  return {
    ...scene,
    filed,
    moderator,
    settle: (verdict, ruling?) =>
      moderator.http.post(`/reports/${filed.id}/${verdict}`).send(ruling).expect(204),

    async review(outcome, kind, reason = 'We looked again') {
      const decisions = await itemsOf(moderator, '/decisions');
      const { id } = decisions.find(decision => decision.kind === kind);

      return moderator.http.post(`/decisions/${id}/${outcome}`).send({ reason });
    },
  };
}

export async function aReportedPost(reason?) {
  const scene = await aPost();

  return withReport(scene, 'post', scene.post, reason);
}

export async function aReportedThreat() {
  const scene = await aChat();

  return withReport(scene, 'message', await scene.ashaPhone.send(scene.chat, 'Watch out'));
}

export async function standingOf(member) {
  const { body } = await member.http.get('/me/standing').expect(200);

  return body;
}

export async function appeal(member, reason = 'It was a joke') {
  const { sanctions } = await standingOf(member);

  return member.http.post('/appeals').send({ sanction_id: sanctions[0].id, reason });
}
