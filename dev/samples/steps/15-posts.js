import {createPost} from '../../../server/features/incumbency/posts.js';

const VACANT_IN_DEWAS = ['Store Keeper', 'Seed Inspector'];

/** Gives each person a `post`, and each office its `posts` by title. */
export default async function addPosts({offices, people, as}) {
  for (const office of Object.values(offices)) {
    office.posts = {};
    const add = async title =>
      (office.posts[title] = await createPost(as('A101', 235), {
        officeId: office.id,
        title,
      }));
    const staff = Object.values(people).filter(
      ({officeId}) => officeId === office.id,
    );
    for (const person of staff) {
      const {designation} = person;
      const alike = staff.filter(other => other.designation === designation);
      person.post = await add(
        alike.length > 1
          ? `${designation} ${alike.indexOf(person) + 1}`
          : designation,
      );
    }
    for (const title of office === offices.dewas ? VACANT_IN_DEWAS : []) {
      await add(title);
    }
  }
}
