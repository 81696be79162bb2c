const MediaTab = () => null;

export default MediaTab;
