# Source this file, then call start_seaweedfs.

# Starts an S3 server on loopback until the shell exits, and exports its TEST_S3_* settings.
start_seaweedfs() {
  export TEST_S3_BUCKET_URL=http://127.0.0.1:8333/media-test TEST_S3_REGION=us-east-1
  export TEST_S3_ACCESS_KEY_ID=test TEST_S3_SECRET_ACCESS_KEY=test-secret

  seaweedfs_directory=$(mktemp -d)
  AWS_ACCESS_KEY_ID=$TEST_S3_ACCESS_KEY_ID AWS_SECRET_ACCESS_KEY=$TEST_S3_SECRET_ACCESS_KEY \
    weed server -dir="$seaweedfs_directory" -ip=127.0.0.1 -ip.bind=127.0.0.1 \
    -master.telemetry=false -master.volumeSizeLimitMB=64 -volume.port=8334 -volume.max=32 \
    -s3 -s3.port=8333 -s3.port.iceberg=0 >seaweedfs.log 2>&1 &
  seaweedfs_pid=$!
  # SIGKILL skips a slow graceful shutdown, which temporary data does not need.
  trap 'kill -KILL "$seaweedfs_pid" || true; rm -rf "$seaweedfs_directory"' EXIT

  # Creates the bucket as soon as the server accepts requests.
  curl --silent --fail --noproxy '*' --retry 90 --retry-delay 1 --retry-all-errors \
    --aws-sigv4 "aws:amz:$TEST_S3_REGION:s3" \
    --user "$TEST_S3_ACCESS_KEY_ID:$TEST_S3_SECRET_ACCESS_KEY" \
    --header 'x-amz-content-sha256: UNSIGNED-PAYLOAD' --request PUT "$TEST_S3_BUCKET_URL" ||
    { tail seaweedfs.log >&2; return 1; }
}
