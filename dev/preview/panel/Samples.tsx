import type { SampleGroup } from '../sample';
import { holdUpToCamera } from './holdUpToCamera';
import SampleList from './SampleList';

const groups = Object.values(
  import.meta.glob<SampleGroup[]>('../samples/*.ts', {
    eager: true,
    import: 'default',
  }),
).flat();

const Samples = () => (
  <section>
    <h2>Samples</h2>
    {groups.map(group => (
      <SampleList key={group.title} {...group} />
    ))}
    <label className="action">
      Show the camera an image file…
      <input
        type="file"
        accept="image/png, image/jpeg"
        onChange={({ target }) => {
          if (target.files?.[0]) holdUpToCamera(target.files[0]);
          target.value = '';
        }}
      />
    </label>
  </section>
);

export default Samples;
