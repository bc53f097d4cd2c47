import {FakeCloud} from '../../dev/storage/fakeCloud';
import {MemoryStore} from '../../dev/storage/memoryStore';
import {TANGRAMS} from '../../src/config/catalogue';
import {
  oneOf,
  seededRandom,
  shuffled,
  wholeBetween,
} from '../../src/utils/random';
import {pass, SOLVED_SCORE, Tablet, textOf} from './support';

const MINUTE_MS = 60_000;

test.each([1, 2])(
  'a week of 28 pupils on six tablets loses nothing and revives nobody (seed %i)',
  async seed => {
    const random = seededRandom(seed);
    const cloudRows = new MemoryStore();
    const cloud = new FakeCloud(cloudRows);
    const tablets: Tablet[] = [];
    for (const minutes of [0, -10, 10, -7, 4, 9]) {
      const tablet = new Tablet(cloud);
      tablet.clockErrorMs = minutes * MINUTE_MS;
      tablets.push(await tablet.launch());
    }
    const pupils = Array.from({length: 28}, (_, index) => ({
      id: tablets[0].addPupil(index < 3 ? `Leaver ${index}` : `Pupil ${index}`),
      score: 0,
      answers: 0,
      figures: new Set<string>(),
    }));
    for (const tablet of tablets) {
      await tablet.store.upkeep.sync();
    }

    let gamesOfLeavers = 0;
    for (let day = 0; day < 5; day++) {
      for (const tablet of tablets) {
        // The last tablet stays offline all week, and so pushes everything late.
        const isCutOff = tablet === tablets[5] || random() < 0.3;
        tablet.connection = isCutOff
          ? oneOf(['offline', 'refuse'], random)
          : 'working';
        await tablet.relaunch();
      }
      const leavers = pupils.slice(0, Math.min(day, 3));
      leavers
        .slice(day - 1)
        .forEach(({id}) => tablets[day].store.deleteProfile(id));

      for (const pupil of shuffled(pupils, random)) {
        const tablet = oneOf(
          tablets.filter(each => each.profile(pupil.id)),
          random,
        );
        const figure = oneOf(TANGRAMS.slice(0, 4), random);
        const misses = wholeBetween(0, 3, random);
        await tablet.solve(pupil.id, figure, misses);
        pupil.score += SOLVED_SCORE + misses;
        pupil.answers += 7 + misses;
        pupil.figures.add(figure.id);
        gamesOfLeavers += Number(leavers.includes(pupil));
        if (leavers.includes(pupil) || random() < 0.2) {
          const difficulty = wholeBetween(1, 5, random);
          tablet.store.saveProfile({...tablet.profile(pupil.id), difficulty});
        }
        if (random() < 0.4) {
          await tablet.store.upkeep.sync();
        }
      }
      pass(24 * 60 * MINUTE_MS);
    }

    for (const tablet of [...tablets, ...tablets]) {
      tablet.connection = 'working';
      await tablet.settle();
    }
    const agreed = await tablets[0].everything();
    for (const tablet of tablets) {
      expect(await (await tablet.relaunch()).everything()).toEqual(agreed);
      expect(tablet.everyByte()).not.toContain('Leaver');
    }
    expect(gamesOfLeavers).toBe(9);
    expect(textOf(cloudRows)).not.toContain('Leaver');
    expect(
      agreed.players.map(({profile, totals, stickers, games}) => ({
        id: profile.id,
        score: totals.score,
        answers: games.flatMap(({logs}) => logs).length,
        figures: new Set(stickers.map(({tangramId}) => tangramId)),
      })),
    ).toEqual(
      pupils.slice(3).sort((one, other) => one.id.localeCompare(other.id)),
    );
  },
);
