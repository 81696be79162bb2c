const ExportCase = () => null;

export default ExportCase;
